import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

export function ScreenHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={CaretLeftIcon} label="Back" onPress={navigation.goBack} />
      <Heading isCentered style={styles.title} variant="heading">
        {title}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: 8, paddingVertical: 6 },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
