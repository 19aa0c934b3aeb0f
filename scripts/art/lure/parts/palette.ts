/** Colours evenly spaced from the back to the belly. */
export type Wash = readonly [string, ...string[]];

export const WHITE = '#FFFDF6';
export const BLACK = '#2A3140';
export const RED = '#D5402F';
export const ORANGE = '#F08A35';
export const YELLOW = '#F3CF45';
export const CHARTREUSE = '#CFDF45';
export const GREEN = '#4E9A4E';
export const BLUE = '#3F7FBF';
export const PINK = '#EE7FA2';
export const SOLDER = '#B9C3CA';

export const SILVER: Wash = ['#A9BCCB', WHITE, '#E4EBEE', '#A3B5C3', '#E9EEEE', '#B4C3CD'];
export const GOLD: Wash = ['#CF9F35', '#FCEFB4', '#EFCB62', '#C9962E', '#F0D277', '#CC9C38'];
export const COPPER: Wash = ['#BF6A3A', '#FAD5B0', '#E89C62', '#B96234', '#EBA570', '#C06F3F'];
export const LEAD: Wash = ['#EDF0F0', '#B9C3CA', '#8795A3'];
export const PEARL: Wash = ['#DDE3E2', WHITE, '#F8F3E6', '#E2DCD0'];

/** The shaded and the lit side of a wire. */
export type Metal = readonly [shade: string, light: string];

export const STEEL: Metal = ['#8495A6', '#F4F7F7'];
export const BLACK_NICKEL: Metal = ['#46566A', '#C5D0D9'];
export const BRONZE: Metal = ['#74522F', '#D9B680'];
export const BRASS: Metal = ['#C4932F', '#FBEBAA'];
export const COPPER_WIRE: Metal = ['#CC6F36', '#FBD2A8'];
