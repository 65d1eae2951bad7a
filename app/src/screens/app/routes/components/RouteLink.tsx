import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import type { SavedRoute } from '@/database/routes.table';

export function RouteLink({ route, detail }: { route: SavedRoute; detail: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      icon={RouteIcon}
      title={route.name}
      detail={detail}
      onPress={() => navigation.navigate('RouteDetail', { id: route.id })}
    />
  );
}
