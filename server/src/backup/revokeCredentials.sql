-- A dump cannot tell which credentials were revoked after it, so a restore ends them all. The columns are found by
-- name, because the dump can be of an earlier release: *token_hash is a session or sign-in code, *_token is a link.
do $$
declare
  credential record;
begin
  for credential in
    select table_name, column_name, is_nullable = 'YES' as is_optional
    from information_schema.columns natural join information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' and column_name ~ '(^|_)token(_hash)?$'
  loop
    if credential.column_name like '%hash' then
      execute format('delete from public.%I', credential.table_name);
    elsif credential.is_optional then
      execute format('update public.%I set %I = null', credential.table_name, credential.column_name);
    else
      execute format(
        'update public.%I set %I = left(md5(gen_random_uuid()::text), 21)', credential.table_name, credential.column_name
      );
    end if;
  end loop;
end $$;
