export interface Credit {
  /** Selects the text `account.about.credit.<id>`, which says what the app uses the work for. */
  id: string;
  name: string;
  /** `null` where the text states the terms. */
  licence: string | null;
  url: string;
}

/** The third-party data and artwork that the About screen credits. */
export const CREDITS = [
  { id: 'weather', name: 'Open-Meteo.com', licence: 'CC BY 4.0', url: 'https://open-meteo.com/' },
  {
    id: 'tide',
    name: 'Neaps tide database',
    licence: null,
    url: 'https://github.com/openwatersio/tide-database',
  },
  {
    id: 'sky',
    name: 'SunCalc',
    licence: 'BSD 2-Clause',
    url: 'https://github.com/mourner/suncalc',
  },
  {
    id: 'timeZones',
    name: 'tz-lookup',
    licence: 'CC0 1.0',
    url: 'https://github.com/photostructure/tz-lookup',
  },
  { id: 'baseMap', name: 'Natural Earth', licence: null, url: 'https://www.naturalearthdata.com/' },
  {
    id: 'seaDepth',
    name: 'NOAA ETOPO5',
    licence: null,
    url: 'https://www.ncei.noaa.gov/products/etopo-global-relief-model',
  },
  {
    id: 'photoModel',
    name: 'MobileNetV2',
    licence: 'Apache 2.0',
    url: 'https://github.com/google-coral/test_data',
  },
  {
    id: 'modelPhotos',
    name: 'A Large-Scale Fish Dataset',
    licence: 'CC BY, MIT, Apache 2.0',
    url: 'https://github.com/DiclehanOguzhan/A-Large-Scale-Fish-Dataset',
  },
  { id: 'typeface', name: 'Inter', licence: 'SIL OFL 1.1', url: 'https://github.com/rsms/inter' },
  {
    id: 'icons',
    name: 'Material Design Icons',
    licence: 'Apache 2.0',
    url: 'https://github.com/Templarian/MaterialDesign-JS',
  },
] as const satisfies readonly Credit[];
