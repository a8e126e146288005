import { indexById, type OffType, type ShiftType } from '@tallyshift/core';
import { inks, offColours } from '@/constants/theme';

export interface TypeLook {
  /** Usually one or two letters. No other type of the company has the same. */
  label: string;
  colour: string;
  /** For text on `colour`. */
  ink: string;
}

export type ShownShift = ShiftType & TypeLook & { kind: 'shift' };
export type ShownOff = OffType & TypeLook & { kind: 'off' };
export type ShownType = ShownShift | ShownOff;

/** A company's types, oldest first and archived ones too. */
export interface ShownTypes {
  shifts: ShownShift[];
  offs: ShownOff[];
  byId: Map<string, ShownType>;
}

/** WCAG's relative luminance, at which black and white text have the same contrast. */
const EVEN_LUMINANCE = 0.179;

function inkOn(colour: string) {
  const light = (at: number) => {
    const share = parseInt(colour.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  const luminance = 0.2126 * light(1) + 0.7152 * light(3) + 0.0722 * light(5);
  return luminance > EVEN_LUMINANCE ? inks.dark : inks.light;
}

/** The name's initials, or else its first letter with a later one, or else with a number. */
function freeLabel(name: string, taken: Set<string>) {
  const words = name
    .split(/[\s/-]+/)
    .map((word) => word.match(/[\p{L}\p{N}]\p{M}*/gu))
    .filter((letters) => letters !== null);
  const [first = [...name][0] ?? '', ...later] = words.flat();
  const endings = [
    words[1]?.[0].toUpperCase() ?? '',
    ...later.map((letter) => letter.toLowerCase()),
    ...Array.from({ length: taken.size + 1 }, (_, index) => index + 2),
  ];
  const labels = endings.map((ending) => first.toUpperCase() + ending);
  return labels.find((label) => !taken.has(label.toUpperCase())) ?? first;
}

/** Gives each type its look. Older types choose first, so that a new one leaves theirs alone. */
export function withLooks(types: { shifts: ShiftType[]; offs: OffType[] }): ShownTypes {
  const taken = new Set<string>();
  const lookOf = (name: string, colour: string): TypeLook => {
    const label = freeLabel(name, taken);
    taken.add(label.toUpperCase());
    return { label, colour, ink: inkOn(colour) };
  };
  // Days off come first, so that they look the same while Schedule is switched off.
  const offs = types.offs.map((type, index): ShownOff => {
    const colour = offColours[index % offColours.length] ?? offColours[0];
    return { ...type, kind: 'off', ...lookOf(type.name, colour) };
  });
  const shifts = types.shifts.map((type): ShownShift => ({
    ...type,
    kind: 'shift',
    ...lookOf(type.name, type.colour),
  }));
  return { shifts, offs, byId: indexById<ShownType>([...shifts, ...offs]) };
}
