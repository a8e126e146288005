export const personRevisions = `
alter table staff add revision bigint not null default 0;
`;
