import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';

export function MissingPhoto({ message }: { message: string }) {
  return (
    <Column gap="sm" style={styles.container}>
      <Icon name="image-off-outline" size={72} color="iconMuted" />
      <AppText variant="heading" role="heading" style={styles.text}>
        Photo is missing
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 320, alignItems: 'center', padding: spacing.xl },
  text: { textAlign: 'center' },
});
