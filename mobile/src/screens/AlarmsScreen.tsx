import { MINUTE_MS } from '@boiler/shared/clock';
import type { Device } from '@boiler/shared/contract/device';
import { eventKindSchema, type DeviceEvent } from '@boiler/shared/contract/event';
import { FlashList } from '@shopify/flash-list';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlarmsToClear } from '../components/alarms/AlarmsToClear';
import { EventRow } from '../components/alarms/EventRow';
import { LoadFailure } from '../components/LoadFailure';
import { NotificationInvite } from '../components/NotificationInvite';
import { OfflineBanner } from '../components/OfflineBanner';
import { EmptyState } from '../components/ui/EmptyState';
import { Segmented } from '../components/ui/Segmented';
import { Spinner } from '../components/ui/Spinner';
import { useEventHistory } from '../hooks/useEventHistory';
import { useNow } from '../hooks/useNow';
import { useAccount } from '../store/accountStore';
import { useDevice } from '../store/deviceStore';
import type { EventFilter } from '../store/eventStore';
import { size, space } from '../theme';
import type { TabProps } from '../types/navigation.types';
import { dayText } from '../utils/format';

const FILTERS: EventFilter[] = ['all', ...eventKindSchema.options];

export function AlarmsScreen({ deviceId }: TabProps) {
  const device = useDevice(deviceId);
  return device && <AlarmsAndHistory device={device} />;
}

function AlarmsAndHistory({ device }: { device: Device }) {
  const { bottom } = useSafeAreaInsets();
  const now = useNow(MINUTE_MS);
  const readerId = useAccount().data?.id;
  const [filter, setFilter] = useState<EventFilter>('all');
  const { events, loading, failure, retry, loadOlder } = useEventHistory(device.id, filter);

  const dayOf = (event?: DeviceEvent) => event && dayText(event.at, now, device.timeZone);

  return (
    <FlashList
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const day = dayOf(item);
        return (
          <View style={styles.column}>
            <EventRow
              event={item}
              readerId={readerId}
              timeZone={device.timeZone}
              dayTitle={day === dayOf(events[index - 1]) ? undefined : day}
              endsDay={day !== dayOf(events[index + 1])}
            />
          </View>
        );
      }}
      // At the top, a new alarm or event must come into view rather than arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => void (failure || loadOlder())}
      ListHeaderComponent={
        <View style={[styles.column, styles.cards]}>
          <OfflineBanner deviceId={device.id} />
          <AlarmsToClear device={device} />
          <NotificationInvite />
          <Segmented
            chips
            label={t('alarms.filter')}
            segments={FILTERS.map((value) => ({ value, label: t(`alarms.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.column, styles.cards, { paddingBottom: bottom + space.xl }]}>
          {loading && <Spinner />}
          <LoadFailure failure={failure} onRetry={retry} />
          {events.length === 0 && !loading && !failure && (
            <EmptyState icon="list" title={t('alarms.empty')} hint={t('alarms.emptyHint')} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
  },
  cards: { paddingTop: space.lg, gap: space.lg },
});
