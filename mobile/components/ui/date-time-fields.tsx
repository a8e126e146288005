import type { StringField } from './field-frame';
import { MomentField } from './moment-field';

/** Its value is `YYYY-MM-DD`, or empty. */
export const DateField = (props: StringField) => <MomentField mode="date" {...props} />;

/** Its value is `HH:mm`, or empty. */
export const TimeField = (props: StringField) => <MomentField mode="time" {...props} />;
