import { useNavigation } from '@react-navigation/native';
import { describeSanction } from '../../../functions/common/moderation';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { SanctionCard } from '../../components/safety/SanctionCard';
import { useOwnSanctions } from '../../hooks/safety/useSanctions';

/** Lists the decisions about the signed-in user. It takes the props of `PagedList`. */
export function SanctionList(listProps) {
  const navigation = useNavigation();
  const sanctionsQuery = useOwnSanctions();

  return (
    <PagedList
      query={sanctionsQuery}
      skeleton={<CardsSkeleton />}
      renderItem={({ item: sanction }) => (
        <SanctionCard
          sanction={sanction}
          title={describeSanction(sanction)}
          excerpt={sanction.excerpt}
        >
          {sanction.state === 'active' && !sanction.appeal && (
            <Button
              label="Appeal"
              variant="secondary"
              onPress={() => navigation.navigate('Appeal', { sanction })}
            />
          )}
        </SanctionCard>
      )}
      {...listProps}
    />
  );
}
