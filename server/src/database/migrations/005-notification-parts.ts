export const notificationParts = `
alter table notifications add parts jsonb;
update notifications set parts = jsonb_build_array(jsonb_build_object('type', 'words', 'value', text));
alter table notifications alter parts set not null;

create index on notifications (company_id, ref_id) where not read and kind = 'leaveNew';
`;
