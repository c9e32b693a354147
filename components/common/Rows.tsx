import type { Icon, IconWeight } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { appendLockLabel, ProBadge } from './ProBadge';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowLabelProps {
  icon: Icon;
  iconWeight?: IconWeight;
  title: string;
  subtitle?: string;
  value?: string;
  isLocked?: boolean;
  isDestructive?: boolean;
}

function RowLabel({
  icon: RowIcon,
  iconWeight = 'fill',
  title,
  subtitle,
  value,
  isLocked,
  isDestructive,
}: RowLabelProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <RowIcon
        color={isDestructive ? colors.danger : colors.accentIcon}
        size={22}
        weight={iconWeight}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            color={isDestructive ? 'danger' : 'text'}
            style={styles.title}
            variant="bodyStrong"
          >
            {title}
          </AppText>
          {isLocked && <ProBadge />}
          <View style={styles.spacer} />
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.title} variant="small">
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText color="textSecondary" variant="caption">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

interface LinkRowProps extends RowLabelProps {
  onPress: () => void;
  isBusy?: boolean;
}

/** A row of a `Card` that opens something or runs an action. */
export function LinkRow({ onPress, isBusy, ...labelProps }: LinkRowProps): ReactElement {
  const colors = useColors();
  const { title, value, subtitle, isLocked, isDestructive } = labelProps;
  return (
    <Touchable
      accessibilityHint={subtitle}
      accessibilityLabel={appendLockLabel(value ? `${title}, ${value}` : title, isLocked)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {isBusy && <ActivityIndicator aria-hidden color={colors.accentIcon} />}
      {!isBusy && !isDestructive && (
        <CaretRightIcon color={colors.iconMuted} size={16} weight="bold" />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowLabelProps, 'icon' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a `Card` that is a switch across its whole width. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      accessibilityHint={labelProps.subtitle}
      accessibilityLabel={labelProps.title}
      accessibilityRole="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View style={isDisabled && styles.disabled}>
        <Toggle isOn={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  titleLine: { alignItems: 'center', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
  disabled: { opacity: 0.4 },
});
