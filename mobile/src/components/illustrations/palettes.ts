export interface ScenePalette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  farHill: string;
  nearHill: string;
  ground: string;
  walls: readonly [string, string, string, string, string];
  roof: string;
  window: string;
  wood: string;
  foliage: string;
  foliageLight: string;
  interiorWall: string;
  fabric: string;
}

export const LINEN = '#FFFAF2';
export const LAMPLIGHT = '#FFDF8E';
export const SHADE = '#1E1B3A';

export const sunsetPalette: ScenePalette = {
  skyTop: '#FFDDB0',
  skyBottom: '#FFAE80',
  sun: '#FFF4D6',
  farHill: '#F59D72',
  nearHill: '#DB7B5C',
  ground: '#9C4A43',
  walls: ['#FFF4E6', '#F6C872', '#EE8B68', '#FDDFCB', '#A9C9C0'],
  roof: '#B8432A',
  window: '#4F5A72',
  wood: '#7A3B2B',
  foliage: '#2F6B57',
  foliageLight: '#4C8B69',
  interiorWall: '#FBE3CF',
  fabric: '#DD6B43',
};

const morningPalette: ScenePalette = {
  skyTop: '#BFE2F5',
  skyBottom: '#EDF6F3',
  sun: '#FFFFFF',
  farHill: '#B3D3D8',
  nearHill: '#8DBBB6',
  ground: '#4C8494',
  walls: ['#FFFFFF', '#9FC6E3', '#F8D9A0', '#F5B8A0', '#EEF1F6'],
  roof: '#C5522F',
  window: '#3D5778',
  wood: '#75483A',
  foliage: '#2F7462',
  foliageLight: '#58A081',
  interiorWall: '#DDEBF1',
  fabric: '#3F7CA6',
};

export const duskPalette: ScenePalette = {
  skyTop: '#4C4680',
  skyBottom: '#D9838A',
  sun: '#FFE9C2',
  farHill: '#8A5E8C',
  nearHill: '#5B4775',
  ground: '#322D55',
  walls: ['#EFD9CB', '#C79FB6', '#E5A888', '#9C8DC0', '#DDBFB4'],
  roof: '#9E3B31',
  window: '#FFD87A',
  wood: '#56303A',
  foliage: '#27444F',
  foliageLight: '#386063',
  interiorWall: '#CDB9D6',
  fabric: '#6A5296',
};

const meadowPalette: ScenePalette = {
  skyTop: '#CFE9DF',
  skyBottom: '#FBF3CF',
  sun: '#FFD97D',
  farHill: '#BCD6A5',
  nearHill: '#8FBA88',
  ground: '#53815F',
  walls: ['#FFFBEF', '#F2C265', '#DE8F6E', '#F6E4C8', '#8FB5C4'],
  roof: '#AC4B32',
  window: '#41586A',
  wood: '#6E4631',
  foliage: '#2D6249',
  foliageLight: '#4E8A5A',
  interiorWall: '#E3EBD5',
  fabric: '#DFA23A',
};

const dawnPalette: ScenePalette = {
  skyTop: '#F9CFD2',
  skyBottom: '#FFEBD2',
  sun: '#FFFAEE',
  farHill: '#E9B1B4',
  nearHill: '#C98F9F',
  ground: '#7F5670',
  walls: ['#FFF8F1', '#7FB3B0', '#F4CD8A', '#E98B85', '#FBE5DB'],
  roof: '#A8453F',
  window: '#4B4F70',
  wood: '#6B3B3C',
  foliage: '#35675F',
  foliageLight: '#568B77',
  interiorWall: '#F8DFDC',
  fabric: '#2F7D79',
};

export const scenePalettes = [
  sunsetPalette,
  morningPalette,
  duskPalette,
  meadowPalette,
  dawnPalette,
] as const;
