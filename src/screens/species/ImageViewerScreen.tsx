import { Image } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { ZoomableImage } from '../../components/species/ZoomableImage';
import type { Size } from '../../domain/imageZoom';
import { useDataQuery } from '../../hooks/useData';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/routes';

function readImageSize(uri: string): Promise<Size> {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      () => reject(new Error(`uri "${uri}" is not a readable image`)),
    ),
  );
}

export function ImageViewerScreen({ navigation, route: { params } }: ScreenProps<'ImageViewer'>) {
  const { t } = useLocale();
  const query = useDataQuery(['device', 'imageSize', params.uri], () => readImageSize(params.uri));
  return (
    <Screen header={<StackHeader exit="close" title={params.label} />}>
      {query.data && <ZoomableImage {...params} size={query.data} />}
      {query.isPending && <LoadingState />}
      {query.isError && (
        <EmptyState icon="image-broken-variant" title={t('species.viewer.unreadable')}>
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
