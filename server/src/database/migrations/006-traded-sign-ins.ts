export const tradedSignIns = `
-- The sign-in that was traded for the recorder, so that it can ask again if the answer is lost.
alter table recorders add traded_token_hash bytea;
create index on recorders (traded_token_hash);
`;
