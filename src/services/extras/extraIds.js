// These are the product ids in App Store Connect and the Play Console.
export const HOME_REPORT_ID = 'home_report';
export const APPLIANCE_LABELS_ID = 'appliance_labels';
export const EXTRA_IDS = [HOME_REPORT_ID, APPLIANCE_LABELS_ID];
