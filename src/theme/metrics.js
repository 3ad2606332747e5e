export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radius = { small: 14, medium: 20, large: 28, full: 999 };
export const durationMs = { fast: 150, normal: 250, slow: 400 };

export const SCREEN_MARGIN = 20;
export const BUTTON_HEIGHT = 54;
export const TOUCH_TARGET = 44;
