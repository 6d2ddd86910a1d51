import { useNavigation } from '@react-navigation/native';
import type { SearchMatch } from '@yardbook/core/search/groups';
import type { SearchGroupName } from '@yardbook/core/search/queries';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { GROUP_LABELS } from './groupLabels';

const RECORD_ROUTES = {
  locomotives: 'LocomotiveEditor',
  cars: 'CarEditor',
  items: 'ItemEditor',
  locations: 'LocationDetail',
  jobs: 'JobEditor',
  tasks: 'TaskEditor',
  references: 'ReferenceEditor',
} as const;

interface SearchMatchItemProps {
  groupName: SearchGroupName;
  match: SearchMatch;
}

export const SearchMatchItem = memo(function SearchMatchItem({
  groupName,
  match: { id, title, detail, storage, thumbnailUri, hasPdf },
}: SearchMatchItemProps) {
  const navigation = useNavigation();

  function openRecord() {
    if (hasPdf) navigation.navigate('PdfViewer', { referenceId: id });
    else navigation.navigate(RECORD_ROUTES[groupName], { id });
  }

  return (
    <Touchable onPress={openRecord} style={styles.row}>
      <Thumbnail
        path={thumbnailUri}
        width={60}
        height={44}
        placeholder={<Icon name={GROUP_LABELS[groupName].icon} size={24} color="iconMuted" />}
      />
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
        {storage ? (
          <Row gap="xs">
            <Icon name="map-marker-outline" size={14} color="primaryText" />
            <AppText variant="caption" numberOfLines={2} style={styles.storage}>
              {storage}
            </AppText>
          </Row>
        ) : null}
      </Fill>
      <Icon name="chevron-right" size={20} color="iconMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  storage: { flexShrink: 1 },
});
