'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { TOUCH_TARGET } from '../theme/metrics';
import { widgetColors, widgetFonts } from './widgetTheme';

const ICON_PATHS = {
  leaf: 'M4 4C3 13 7 19 13 19C17 19 19 16 19 13C19 7 11 7 4 4ZM9 10C12 15 16 19 21 21',
  drop: 'M12 3C9 7 5.5 11 5.5 14.5A6.5 6.5 0 0 0 18.5 14.5C18.5 11 15 7 12 3Z',
};

function buildIconSvg(icon) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[icon]}" fill="none" stroke="${widgetColors.text}" stroke-width="1.6"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

export function WidgetButton({ label, icon, uri }) {
  return (
    <FlexWidget
      accessibilityLabel={label}
      clickAction="OPEN_URI"
      clickActionData={{ uri }}
      style={styles.button}
    >
      <SvgWidget svg={buildIconSvg(icon)} style={styles.icon} />
      <TextWidget text={label} maxLines={1} truncate="END" style={styles.label} />
    </FlexWidget>
  );
}

const styles = {
  button: {
    width: 0,
    flex: 1,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: widgetColors.button,
  },
  icon: { width: 18, height: 18, marginRight: 6 },
  label: { color: widgetColors.text, fontFamily: widgetFonts.label, fontSize: 14 },
};
