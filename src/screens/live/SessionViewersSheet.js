import { useEffect } from 'react';
import { QueryView } from '../../components/QueryView';
import { SheetLayout } from '../../components/SheetLayout';
import { useRoom } from '../../hooks/live/useRoom';
import { ViewerList } from './ViewerList';

export function SessionViewersSheet({ route, navigation }) {
  const roomQuery = useRoom({ ...route.params, isPresent: true });
  const session = roomQuery.data?.session;
  // The listeners fail when the user is ejected, which the screen beneath explains.
  const isOver = roomQuery.isError || session?.state === 'ended';
  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);

  return (
    <SheetLayout title={session?.type === 'audio' ? 'Listeners' : 'Viewers'}>
      <QueryView query={roomQuery}>{(room) => <ViewerList room={room} />}</QueryView>
    </SheetLayout>
  );
}
