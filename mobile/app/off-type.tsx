import { OffTypeEditor } from '@/components/schedule-types/off-type-editor';
import { RoutedType } from '@/components/schedule-types/routed-type';

export default function OneOffType() {
  return (
    <RoutedType among={({ offs }) => offs}>{(type) => <OffTypeEditor type={type} />}</RoutedType>
  );
}
