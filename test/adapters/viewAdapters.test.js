import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { createViewAdapters } from '../../src/adapters/viewAdapters.js';

const mockPdf = { props: null, setPage: jest.fn() };
const mockCamera = { takePictureAsync: jest.fn() };

jest.mock('react-native-pdf', () => {
  const { useImperativeHandle } = require('react');
  return function Pdf({ ref, ...props }) {
    mockPdf.props = props;
    useImperativeHandle(ref, () => mockPdf);
    return null;
  };
});
jest.mock('expo-linking', () => ({}));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: false, status: 'denied' }) },
    CameraView({ ref }) {
      useImperativeHandle(ref, () => mockCamera);
      return null;
    },
  };
});

const { PdfView, CameraView, cameraPermission } = createViewAdapters();

beforeEach(() => jest.resetAllMocks());

describe('PdfView', () => {
  const onPageChange = jest.fn();

  function createPdfView(pageNumber) {
    return (
      <PdfView
        uri="file:///manual.pdf"
        pageNumber={pageNumber}
        onPageChange={onPageChange}
        fallback={<Text>Images</Text>}
      />
    );
  }

  function resizePdf(height) {
    fireEvent(screen.getByTestId('pdf-frame'), 'layout', { nativeEvent: { layout: { width: 390, height } } });
  }

  function renderPdf(pageNumber) {
    render(createPdfView(pageNumber));
    resizePdf(600);
  }

  function renderLoadedPdf(pageNumber) {
    renderPdf(pageNumber);
    act(() => mockPdf.props.onLoadComplete());
  }

  test('turns the page without changing the page prop', () => {
    renderLoadedPdf(3);
    screen.rerender(createPdfView(9));
    expect(mockPdf.setPage.mock.calls).toEqual([[9]]);
    expect(mockPdf.props.page).toBe(3);
  });

  test('applies a page that was chosen while the document loaded', () => {
    renderPdf(3);
    screen.rerender(createPdfView(9));
    act(() => mockPdf.props.onLoadComplete());
    expect(mockPdf.setPage.mock.calls).toEqual([[9]]);
  });

  test('does not send a swiped page back to the native view', () => {
    renderLoadedPdf(3);
    mockPdf.props.onPageChanged(4);
    screen.rerender(createPdfView(4));
    expect(onPageChange).toHaveBeenCalledWith(4);
    expect(mockPdf.setPage).not.toHaveBeenCalled();
  });

  test('reopens at the swiped page when it is resized', () => {
    renderLoadedPdf(3);
    mockPdf.props.onPageChanged(4);
    screen.rerender(createPdfView(4));
    resizePdf(520);
    expect(mockPdf.props.page).toBe(4);
  });

  test('ignores a page that is reported during loading', () => {
    renderPdf(3);
    mockPdf.props.onPageChanged(1);
    expect(onPageChange).not.toHaveBeenCalled();
  });

  test('shows the fallback if the document cannot be opened', () => {
    renderPdf(1);
    act(() => mockPdf.props.onError(new Error('Load pdf failed')));
    expect(screen.getByText('Images')).toBeOnTheScreen();
  });
});

describe('CameraView', () => {
  function renderCamera() {
    const ref = createRef();
    render(<CameraView ref={ref} />);
    return ref.current;
  }

  test('starts a shot only after the previous one has ended', async () => {
    const events = [];
    mockCamera.takePictureAsync.mockImplementation(async () => {
      events.push('start');
      await new Promise(setImmediate);
      events.push('end');
      return { uri: 'file:///photo.jpg' };
    });
    const camera = renderCamera();
    await Promise.all([camera.takePhoto(), camera.takePhoto()]);
    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  test('reports a failed shot as PHOTO_FAILED', async () => {
    mockCamera.takePictureAsync.mockRejectedValue(new Error('Camera is not ready yet'));
    await expect(renderCamera().takePhoto()).rejects.toMatchObject({ code: 'PHOTO_FAILED' });
  });
});

test('reports a denied camera permission as false', async () => {
  expect(await cameraPermission.requestPermission()).toBe(false);
});
