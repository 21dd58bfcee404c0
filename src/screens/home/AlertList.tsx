import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WINDOW_SIZE } from '../../core/alertPlan';
import { useConfirmedAlerts } from '../../hooks/useConfirmedAlerts';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { pointLabel } from '../../i18n/pointLabel';
import { SPACE, usePalette } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import type { RowProps } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

export function AlertList({
  summary,
  onClose,
}: {
  summary: RowProps;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const confirmed = useConfirmedAlerts();
  const formatTime = useTimeFormatter();
  return (
    <Sheet testID="coming-alerts" title={t('coverage.listTitle')} onClose={onClose}>
      <Row {...summary} />
      <AppText variant="note" tone="faint">
        {t('coverage.listBody', { size: WINDOW_SIZE })}
      </AppText>
      <View>
        {confirmed.map(({ fireAt, timeframeId, offsetSec, sound, outranked }) => (
          <View
            key={fireAt}
            testID="coming-alert"
            accessible
            style={[styles.alert, { borderColor: hairline }]}
          >
            <Row
              title={`${timeframeId} · ${pointLabel(t, offsetSec)} · ${t(`sound.${sound}`)}`}
              lines={[
                outranked.length > 0 &&
                  t('coverage.outranked', { timeframes: outranked.join(', ') }),
              ]}
            >
              <AppText variant="smallFigure" tone="soft" style={styles.time}>
                {formatTime(fireAt)}
              </AppText>
            </Row>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  alert: { paddingVertical: SPACE.md, borderTopWidth: 1 },
  time: { maxWidth: '45%', textAlign: 'right' },
});
