import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { roundPassMetrics } from '../../models/pass-rounding';
import type { EventWithPasses } from '../../models/read-models';
import { createThemedStyles, SIZES } from '../../stylesheets/theme';
import { useServices, useUnits } from '../app/app-context';
import { Caption, Heading } from '../generic/AppText';
import { IconButton } from '../generic/IconButton';
import { EllipsisVerticalIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { PassMetrics } from './PassMetrics';
import { usePassMenu } from './use-pass-menu';

type Props = {
  event: EventWithPasses;
  /** Makes the rows a radio group. */
  selection?: { passId: string | null; onPress: (passId: string) => void };
};

/** The Passes section. Its rows extend through the screen padding of its parent. */
export const PassList = ({ event, selection }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const { clock } = useServices();
  const openMenu = usePassMenu(event);
  const isEmpty = event.passes.length === 0;
  return (
    <View>
      <Heading>{t('passes.title')}</Heading>
      {(isEmpty || selection) && (
        <Caption style={styles.hint}>
          {t(isEmpty ? 'passes.empty' : 'passes.selectHint')}
        </Caption>
      )}
      {roundPassMetrics(event.passes, units, clock.getTimeMs()).map(pass => {
        const isSelected = pass.id === selection?.passId;
        return (
          <View
            key={pass.id}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            {selection ? (
              <Touchable
                role="radio"
                aria-checked={isSelected}
                style={styles.option}
                onPress={() => selection.onPress(pass.id)}
              >
                <View
                  style={[styles.radio, isSelected && styles.checkedRadio]}
                />
                <PassMetrics pass={pass} />
              </Touchable>
            ) : (
              <PassMetrics pass={pass} />
            )}
            <IconButton
              label={t('passes.menu', { index: pass.index })}
              icon={EllipsisVerticalIcon}
              color="secondaryText"
              style={styles.menuButton}
              onPress={() => openMenu(pass)}
            />
          </View>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  hint: { marginBottom: 4 },
  row: {
    flexDirection: 'row',
    marginHorizontal: -SIZES.screenPadding,
    paddingLeft: SIZES.screenPadding,
    borderBottomWidth: 1,
    borderBottomColor: theme.divider,
  },
  selectedRow: { backgroundColor: theme.panel },
  option: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  radio: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: theme.fieldBorder,
  },
  checkedRadio: { borderWidth: 6, borderColor: theme.accent },
  menuButton: { height: 'auto' },
}));
