import type { Series } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { useDeferredValue, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { HistoryCard } from '../components/history/HistoryCard';
import { LoadFailure } from '../components/LoadFailure';
import { NotificationInvite } from '../components/NotificationInvite';
import { OfflineBanner } from '../components/OfflineBanner';
import { PelletLine } from '../components/pellets/PelletLine';
import { TargetCard } from '../components/schedule/TargetCard';
import { ActiveAlarms } from '../components/status/ActiveAlarms';
import { HeatPath } from '../components/status/HeatPath';
import { Hints } from '../components/status/Hints';
import { LeadCard } from '../components/status/LeadCard';
import type { PartProps } from '../components/status/status.types';
import { MainTemperatures, MoreTemperatures } from '../components/status/Temperatures';
import { TodayFigures } from '../components/status/TodayFigures';
import { UpdateLine } from '../components/status/UpdateLine';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';
import { Spinner } from '../components/ui/Spinner';
import { useBusy } from '../hooks/useSubmit';
import { useFreshness } from '../hooks/useFreshness';
import { useLayout } from '../hooks/useLayout';
import { statusStore, useStatus } from '../store/statusStore';
import { refetching } from '../store/storeSignals';
import { colors, size, space } from '../theme';
import type { TabProps } from '../types/navigation.types';

function NoReadings({ deviceId }: TabProps) {
  const { loading, failure } = useStatus(deviceId);
  if (loading) return <Spinner />;
  if (failure)
    return <LoadFailure failure={failure} onRetry={() => statusStore.refresh(deviceId)} />;
  return (
    <EmptyState
      icon="thermometer"
      title={t('status.waiting.title')}
      hint={t('status.waiting.hint')}
    />
  );
}

function Readings({ scrollTo, ...part }: PartProps & { scrollTo: (y: number) => void }) {
  const { wide } = useLayout();
  const [series, setSeries] = useState<Series>('boiler');
  const columns = useRef<View>(null);
  const chart = useRef<View>(null);

  // What lies below a phone's first screen is drawn a moment later, so that the top comes sooner.
  const showsRest = useDeferredValue(true, false);

  function onChart(chosen: Series) {
    setSeries(chosen);
    if (columns.current) chart.current?.measureLayout(columns.current, (_, y) => scrollTo(y));
  }

  const column = [styles.stack, wide && styles.half];
  return (
    <View ref={columns} collapsable={false} style={[styles.stack, wide && styles.sideBySide]}>
      <View style={column}>
        <ActiveAlarms {...part} />
        <LeadCard onChart={onChart} {...part} />
        <Hints {...part} />
        <TargetCard deviceId={part.deviceId} />
        <MainTemperatures onChart={onChart} {...part} />
        <HeatPath onChart={onChart} {...part} />
        {showsRest && <PelletLine deviceId={part.deviceId} />}
        {showsRest && <NotificationInvite />}
      </View>
      <View ref={chart} collapsable={false} style={column}>
        {showsRest && (
          <>
            <HistoryCard series={series} onChart={setSeries} {...part} />
            <MoreTemperatures onChart={onChart} {...part} />
            <TodayFigures {...part} />
          </>
        )}
      </View>
    </View>
  );
}

/** Is all well, what is the boiler doing, and why. It sends no commands. */
export function StatusScreen({ deviceId }: TabProps) {
  const { wide } = useLayout();
  const still = useReducedMotion();
  const stale = !useFreshness(deviceId).live;
  const hasReadings = statusStore.useSelected([deviceId], Boolean);
  const page = useRef<ScrollView>(null);
  const refresh = useBusy(() => {
    refetching.emit('all');
    return statusStore.refresh(deviceId);
  });

  return (
    <Page
      ref={page}
      fullWidth={wide}
      contentContainerStyle={wide && styles.twoColumns}
      refreshControl={
        <RefreshControl
          refreshing={refresh.busy}
          onRefresh={refresh.onPress}
          tintColor={colors.secondary}
        />
      }
    >
      <OfflineBanner deviceId={deviceId} />
      {hasReadings ? (
        <Readings
          deviceId={deviceId}
          stale={stale}
          scrollTo={(y) => page.current?.scrollTo({ y, animated: !still })}
        />
      ) : (
        <NoReadings deviceId={deviceId} />
      )}
      <UpdateLine deviceId={deviceId} {...refresh} />
    </Page>
  );
}

const styles = StyleSheet.create({
  twoColumns: { maxWidth: 2 * size.column },
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
