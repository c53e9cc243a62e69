// Field rules as JSON Schema: the server validates with them and the forms read them.

export const text = (minLength, maxLength) => ({
  type: 'string',
  minLength,
  maxLength,
});
export const whole = (minimum, maximum) => ({
  type: 'integer',
  minimum,
  maximum,
});
export const oneOf = values => ({type: 'string', enum: values});
export const listOf = (items, maxItems) => ({type: 'array', items, maxItems});
export const orNull = rule => ({
  ...rule,
  nullable: true,
  ...(rule.enum && {enum: [...rule.enum, null]}),
});

/** An object with `required` and `optional` fields. Any other field is dropped. */
export const shape = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {...required, ...optional},
  additionalProperties: false,
});

export const string = {type: 'string'};
export const integer = {type: 'integer'};
export const number = {type: 'number'};
export const flag = {type: 'boolean'};
export const id = {type: 'string', format: 'uuid'};
export const day = {type: 'string', format: 'date'};
export const instant = {type: 'string', format: 'date-time'};
export const won = whole(0, 10_000_000);

export const GENDERS = ['female', 'male'];
export const gender = oneOf(GENDERS);
export const nickname = text(2, 12);

export const EVENT_TYPES = [
  'solo_party',
  'rotation_date',
  'solo_bar',
  'guesthouse',
];
export const eventType = oneOf(EVENT_TYPES);

export const REGION_IDS = [
  'seoul',
  'busan',
  'daegu',
  'incheon',
  'gwangju',
  'daejeon',
  'ulsan',
  'sejong',
  'gyeonggi',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
];
export const region = oneOf(REGION_IDS);
