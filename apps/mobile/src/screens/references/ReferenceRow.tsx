import { useNavigation } from '@react-navigation/native';
import type { Reference } from '@yardbook/core/references/schema';
import { formatShortUrl } from '@yardbook/core/references/webUrl';
import { joinParts } from '@yardbook/core/text/joinParts';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../components/useOpenLink';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { RoundButton } from '../../ui/RoundButton';
import { Fill, Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { REFERENCE_TYPE_ICONS } from './referenceTypes';

export function ReferenceRow({ reference }: { reference: Reference }) {
  const { id, title, type, url, fileUri } = reference;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const icon = REFERENCE_TYPE_ICONS[type];
  const openEditor = () => navigation.navigate('ReferenceEditor', { id });

  function openReference() {
    if (fileUri !== null) navigation.navigate('PdfViewer', { referenceId: id });
    else if (url !== null) openLink(url);
    else openEditor();
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable onPress={openReference} style={styles.target}>
        <View style={[styles.icon, { backgroundColor: colors[`${icon.tone}Fill`] }]}>
          <Icon name={icon.name} color={`${icon.tone}Text`} />
        </View>
        <Fill>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts([type, fileUri === null ? formatShortUrl(url ?? '') : 'PDF'])}
          </AppText>
        </Fill>
      </Touchable>
      <RoundButton
        icon="pencil-outline"
        label={`Edit ${title}`}
        variant="plain"
        onPress={openEditor}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
