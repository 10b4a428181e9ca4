import { mergePermissions } from '../../scripts/nativeChecks/androidProject.js';
import { checkAutolinking } from '../../scripts/nativeChecks/autolinking.js';
import { checkSources } from '../../scripts/nativeChecks/bundles.js';
import { compareLists, compareValues } from '../../scripts/nativeChecks/comparisons.js';

const request = (name) => ({ $: { 'android:name': name } });
const remove = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });
const createManifest = (...permissions) => ({ manifest: { 'uses-permission': permissions } });

test("merges a library's permission with the app's, once", () => {
  const libraries = [createManifest(request('CAMERA'), request('VIBRATE')), { manifest: {} }];
  expect(mergePermissions(createManifest(request('CAMERA')), libraries)).toEqual(['CAMERA', 'VIBRATE']);
});

test("drops a library's permission that the app removes", () => {
  expect(
    mergePermissions(createManifest(remove('RECORD_AUDIO')), [createManifest(request('RECORD_AUDIO'))]),
  ).toEqual([]);
});

test('reports both unexpected and missing items', () => {
  expect(compareLists('permissions', ['CAMERA', 'LOCATION'], ['CAMERA', 'INTERNET'])).toEqual([
    'permissions: unexpected LOCATION',
    'permissions: missing INTERNET',
  ]);
});

test('reports a value that must be absent', () => {
  expect(
    compareValues('Info.plist', { UIBackgroundModes: ['fetch'] }, { UIBackgroundModes: undefined }),
  ).toEqual(['Info.plist: UIBackgroundModes is ["fetch"], expected undefined']);
});

test('reports a store module that is not linked', () => {
  expect(checkAutolinking({ ios: [], android: [] })).toContain(
    'linked on ios: store-billing is false, expected true',
  );
});

test.each(['/dev/standIns/billing.js', '/test/fakes/pdfPrinter.js', '/node_modules/pdf-lib/cjs/index.js'])(
  'reports %s in a production bundle',
  (source) => {
    expect(checkSources([source], ['pdf-lib'])).toContain(`development code is bundled: ${source}`);
  },
);
