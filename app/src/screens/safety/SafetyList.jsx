import {useTranslation} from 'react-i18next';
import {Page, PagedList} from '../../components';
import {useSafetyListInfiniteQuery} from '../../store/safetyApi';
import {space} from '../../theme';
import BlockedPerson from '../../components/safety/BlockedPerson';
import FiledReport from '../../components/safety/FiledReport';

const LISTS = {
  Blocks: {list: 'blocks', icon: 'ban-outline', Item: BlockedPerson},
  Reports: {list: 'reports', icon: 'flag-outline', Item: FiledReport},
};

/** All of one's blocks or reports, by the route's name. */
export default function SafetyList({route}) {
  const {t} = useTranslation();
  const {list, icon, Item} = LISTS[route.name];
  const query = useSafetyListInfiniteQuery(list);
  return (
    <Page back scroll={false} title={t(`safety.${list}.title`)}>
      <PagedList
        query={query}
        skeleton="row"
        gap={space.sm}
        renderItem={({item}) => <Item key={item.id} item={item} />}
        empty={{
          icon,
          title: t(`safety.${list}.empty`),
          hint: t(`safety.${list}.emptyHint`),
        }}
      />
    </Page>
  );
}
