import { DriveUnavailable } from '../../src/services/backup/driveUnavailable.js';

/** Returns `cloudDrive`, changed to throw DriveUnavailable while the `drive` control is 'unavailable'. */
export function applyDriveControl(cloudDrive, controls) {
  function guardOperation(operation) {
    return async (...parameters) => {
      if (controls.getState().drive === 'unavailable') {
        throw new DriveUnavailable(new Error('the drive control is "unavailable"'));
      }
      return operation(...parameters);
    };
  }
  return {
    ...cloudDrive,
    putBackup: guardOperation(cloudDrive.putBackup),
    getBackup: guardOperation(cloudDrive.getBackup),
    getLastModified: guardOperation(cloudDrive.getLastModified),
  };
}
