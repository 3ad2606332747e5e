/**
 * One artwork palette per meditation theme. White text has a contrast of at least 4.5:1 on
 * `skyTop`, `skyBehindText`, `waterDeep` and `shade`.
 */
export const scenes = {
  general: {
    skyTop: '#01579B',
    skyBehindText: '#0277BD',
    skyMiddle: '#0277BD',
    skyHorizon: '#81D4FA',
    waterSurface: '#5DB4E8',
    waterDeep: '#0B4A85',
    shade: '#06284B',
    light: '#FFF8E1',
    hills: ['#4A9BD4', '#2777B8', '#0D4F8F'],
  },
  anxiety: {
    skyTop: '#005B73',
    skyBehindText: '#0C7C90',
    skyMiddle: '#1593A5',
    skyHorizon: '#BDEDE6',
    waterSurface: '#8FD9D6',
    waterDeep: '#08566B',
    shade: '#052D3A',
    light: '#F4FFFB',
    hills: ['#5BB8B8', '#2A8E9B', '#0B5F75'],
  },
  morning: {
    skyTop: '#3F51B5',
    skyBehindText: '#8462B4',
    skyMiddle: '#B784C4',
    skyHorizon: '#FFCC9C',
    waterSurface: '#F0B49E',
    waterDeep: '#3B3F8F',
    shade: '#1E2054',
    light: '#FFF3D6',
    hills: ['#B27FB4', '#7A5CA8', '#41408F'],
  },
  gratitude: {
    skyTop: '#96362B',
    skyBehindText: '#BF522F',
    skyMiddle: '#F0884F',
    skyHorizon: '#FFE0A3',
    waterSurface: '#FBC68A',
    waterDeep: '#6E3544',
    shade: '#3A1A27',
    light: '#FFFBEA',
    hills: ['#E58F5F', '#B95F47', '#743840'],
  },
  sleep: {
    skyTop: '#080F24',
    skyBehindText: '#1D2456',
    skyMiddle: '#1D2456',
    skyHorizon: '#54479A',
    waterSurface: '#45428C',
    waterDeep: '#0B1230',
    shade: '#070B1F',
    light: '#E8EAF6',
    hills: ['#3C3A80', '#272A62', '#141A42'],
    hasStars: true,
  },
};

export const SCENE_NAMES = Object.keys(scenes);
