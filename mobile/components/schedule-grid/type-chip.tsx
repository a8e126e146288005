import { TypeMark } from '@/components/schedule-types/type-mark';
import { Chip } from '@/components/ui';
import type { ShownType } from '@/lib/schedule/type-looks';

interface Props {
  type: ShownType;
  chosen: boolean;
  onPress: () => void;
}

export const TypeChip = ({ type, ...chip }: Props) => (
  <Chip label={type.name} leading={<TypeMark type={type} size={24} />} {...chip} />
);
