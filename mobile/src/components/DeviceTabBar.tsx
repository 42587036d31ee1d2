import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { alarmStore } from '../store/alarmStore';
import { colors, radius, size, space } from '../theme';
import type { TabName } from '../types/navigation.types';
import { CountBadge } from './ui/CountBadge';
import { Row } from './ui/Row';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface Props extends Pick<MaterialTopTabBarProps, 'state' | 'navigation'> {
  deviceId: string;
}

/** The five tabs share the width of a small phone, and scroll once large text needs more. */
export function DeviceTabBar({ deviceId, state, navigation }: Props) {
  const alarmCount = alarmStore.useSelected([deviceId], (alarms) => alarms?.length ?? 0);
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);

  // The bar scrolls from its start at the first tab to its end at the last.
  const x = (Math.max(0, contentWidth - width) * state.index) / (state.routes.length - 1);
  const overflows = contentWidth > width;
  useEffect(() => {
    // In a browser, scrolling forces a layout of the whole screen, which delays its first frame.
    if (overflows) scroller.current?.scrollTo({ x, animated: false });
  }, [overflows, x]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.content}
      >
        <Row role="tablist" gap={0} style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const chosen = index === state.index;
            const count = name === 'Alarms' ? alarmCount : 0;
            const label = t(`devices.tabs.${name as TabName}`);
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={count > 0 ? t('devices.alarmsTab', { count }) : label}
                aria-selected={chosen}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Row gap={space.xs} style={styles.label}>
                  <Text
                    variant="hint"
                    weight="medium"
                    color={chosen ? colors.text : colors.secondary}
                  >
                    {label}
                  </Text>
                  {count > 0 && <CountBadge count={count} />}
                  {chosen && <View style={styles.underline} />}
                </Row>
              </Touchable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.sm },
  label: { minHeight: size.target },
  underline: {
    position: 'absolute',
    left: -space.xs,
    right: -space.xs,
    bottom: 0,
    height: 3,
    borderRadius: radius.block,
    backgroundColor: colors.blue,
  },
});
