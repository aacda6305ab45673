// Compiles only while each .web file offers what its phone twin does.
/* eslint-disable import/no-duplicates -- the linter's resolver takes both names for the .web file */
import type * as Ads from './ads';
import type * as AdsWeb from './ads.web';
import type * as Host from './host';
import type * as HostWeb from './host.web';
import type * as Outlet from './outlet';
import type * as OutletWeb from './outlet.web';
import type * as PageCanvas from './PageCanvas';
import type * as PageCanvasWeb from './PageCanvas.web';
import type * as PickPhoto from './pickPhoto';
import type * as PickPhotoWeb from './pickPhoto.web';
import type * as Painting from './painter';
import type * as PaintingWeb from './painter.web';
import type * as SliderTrack from './SliderTrack';
import type * as SliderTrackWeb from './SliderTrack.web';
import type * as Uris from './uris';
import type * as UrisWeb from './uris.web';
import type * as Window from './window';
import type * as WindowWeb from './window.web';
import type * as WithReaders from './withReaders';
import type * as WithReadersWeb from './withReaders.web';

type Twin<Phone, Web extends Phone> = Web;

export type Twins = [
  Twin<typeof Ads, typeof AdsWeb>,
  Twin<typeof Host, typeof HostWeb>,
  Twin<typeof Outlet, typeof OutletWeb>,
  Twin<typeof PageCanvas, typeof PageCanvasWeb>,
  Twin<typeof PickPhoto, typeof PickPhotoWeb>,
  Twin<Omit<typeof Painting, 'paint'>, typeof PaintingWeb>,
  Twin<typeof SliderTrack, typeof SliderTrackWeb>,
  Twin<typeof Uris, typeof UrisWeb>,
  Twin<typeof Window, typeof WindowWeb>,
  Twin<typeof WithReaders, typeof WithReadersWeb>,
];
