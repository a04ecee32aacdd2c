import type { LineTable } from '@railhead/domain';

export interface ColumnDefinition {
  readonly field: string;
  /** The header of an export. */
  readonly header: string;
  /** Explains the column in a message. */
  readonly description: string;
  readonly type: 'text' | 'chainage' | 'permille' | 'degrees';
  /** Each pattern matches a whole header, in lower case, without spacing or unit. */
  readonly names: RegExp;
  /** Vaguer names, used only when no header matches `names`. */
  readonly secondaryNames: RegExp;
  readonly isOptional?: boolean;
}

const CHAINAGE = '(km|chainage|kilometre|kilometer|stationing|pk|里程|桩号)';

function createRangeNames(side: string): RegExp {
  return new RegExp(`^((${side})${CHAINAGE}|${CHAINAGE}(${side}))$`);
}

const KM: ColumnDefinition = {
  field: 'km',
  header: 'km',
  description: 'the chainage',
  type: 'chainage',
  names: new RegExp(`^(station|centre|center|中心)?${CHAINAGE}$`),
  secondaryNames: /^(ch|kp|kmpost|position)$/,
};

const RANGE_COLUMNS: readonly ColumnDefinition[] = [
  {
    field: 'fromKm',
    header: 'from_km',
    description: 'the start chainage',
    type: 'chainage',
    names: createRangeNames('from|start|begin|起点|起始|进口'),
    secondaryNames: /^(from|start|begin)$/,
  },
  {
    field: 'toKm',
    header: 'to_km',
    description: 'the end chainage',
    type: 'chainage',
    names: createRangeNames('to|end|终点|终止|出口'),
    secondaryNames: /^(to|end)$/,
  },
];

export const TABLE_COLUMNS: Record<LineTable, readonly ColumnDefinition[]> = {
  alignment: [
    {
      field: 'lat',
      header: 'lat',
      description: 'the latitude in degrees',
      type: 'degrees',
      names: /^(lat|latitude|纬度)$/,
      secondaryNames: /^(y|north|northing)m?$/,
    },
    {
      field: 'lon',
      header: 'lon',
      description: 'the longitude in degrees',
      type: 'degrees',
      names: /^(lon|lng|long|longitude|经度)$/,
      secondaryNames: /^(x|east|easting)m?$/,
    },
    { ...KM, isOptional: true },
  ],
  stations: [
    {
      field: 'name',
      header: 'name',
      description: 'the station name',
      type: 'text',
      names: /^((station|stop)?name|站名|(车站)?名称)$/,
      secondaryNames: /^(stations?|stop|车站)$/,
    },
    KM,
  ],
  gradients: [
    ...RANGE_COLUMNS,
    {
      field: 'permille',
      header: 'permille',
      description: 'the gradient in ‰, not %',
      type: 'permille',
      names: /^(permille|permil|promille|gradient|‰|坡度)$/,
      secondaryNames: /^(slope|grade)$/,
    },
  ],
  tunnels: [
    ...RANGE_COLUMNS,
    {
      field: 'name',
      header: 'name',
      description: 'the tunnel name',
      type: 'text',
      names: /^((tunnel)?name|(隧道)?名称)$/,
      secondaryNames: /^(tunnels?|隧道)$/,
      isOptional: true,
    },
  ],
};
