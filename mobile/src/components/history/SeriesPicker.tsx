import { ALL_SERIES, valueIn, type Series } from '@boiler/shared/status/series';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { statusStore } from '../../store/statusStore';
import { colors, size, space } from '../../theme';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  deviceId: string;
  series: Series;
  onChoose: (series: Series) => void;
}

/** The chart's title, which opens a list of all that this boiler measures. */
export function SeriesPicker({ deviceId, series, onChoose }: Props) {
  const [choosing, setChoosing] = useState(false);
  const measured = statusStore.useSelected([deviceId], (snapshot) =>
    ALL_SERIES.filter((each) => each === series || (snapshot && valueIn(snapshot, each) !== null)),
  );
  const name = t(`status.series.${series}`);

  return (
    <>
      <Touchable
        aria-label={t('status.chart.chosen', { name })}
        onPress={() => setChoosing(true)}
        style={styles.title}
      >
        <Text weight="bold">{name}</Text>
        <Icon name="chevron-down" size={16} color={colors.blue} />
      </Touchable>
      {choosing && (
        <Sheet title={t('status.chart.choose')} onClose={() => setChoosing(false)}>
          <RowGroup role="radiogroup">
            {measured.map((each) => (
              <ChoiceRow
                key={each}
                label={t(`status.series.${each}`)}
                chosen={each === series}
                onChoose={() => {
                  setChoosing(false);
                  onChoose(each);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
