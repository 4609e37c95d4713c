export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;
export const DISPLAY_NAME_MAX_LENGTH = 30;
