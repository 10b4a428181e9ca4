import { AppError } from '../errors.js';

/** The user's drive could not take or supply a backup file. */
export class DriveUnavailable extends AppError {
  constructor(cause) {
    super('DRIVE_UNAVAILABLE', `the drive is unavailable: ${cause.message}`, { cause });
    this.name = 'DriveUnavailable';
  }
}
