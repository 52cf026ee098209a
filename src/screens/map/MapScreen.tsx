import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { WaterMap } from '../../components/map/WaterMap';
import { useSetting } from '../../hooks/useSettings';
import { useWaters } from '../../hooks/useWaters';
import type { ScreenProps } from '../../navigation/routes';

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const homeState = useSetting('homeState');
  const query = useWaters();
  if (!query.data) {
    // The waters load within a few frames, and the map then shows its own spinner.
    return (
      query.isError && (
        <Screen>
          <QueryFallback query={query} />
        </Screen>
      )
    );
  }
  // The key starts the map again at a changed home state.
  return <WaterMap key={homeState} waters={query.data} requestedSpotId={route.params?.spotId} />;
}
