export const up = (db) =>
  db.raw(`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text,
      invite_code text not null unique,
      claimed_student boolean not null default false,
      quest_week date,
      -- The number of the newest progress record, and what friends may see of the progress.
      revision integer not null default 0,
      summary jsonb not null default '{}',
      created_at timestamptz not null default now()
    ) with (fillfactor = 80);

    create table sessions (
      token_hash text primary key,
      account_id uuid not null references accounts on delete cascade,
      created_at timestamptz not null default now()
    );
    create index on sessions (account_id);

    create table sign_in_codes (
      email text primary key,
      resend_at timestamptz not null,
      code_hash text,
      salt text,
      tries integer not null default 0,
      expires_at timestamptz
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table progress_records (
      account_id uuid not null references accounts on delete cascade,
      key text collate "C" not null,
      value jsonb not null,
      revision integer not null,
      primary key (account_id, key)
    );
    create index on progress_records (account_id, revision);

    create table purchases (
      id text primary key,
      account_id uuid not null references accounts on delete cascade,
      receipt text not null,
      status text not null check (status in ('trial', 'active', 'grace', 'expired')),
      expires_at timestamptz not null,
      created_at timestamptz not null default now()
    );
    create index on purchases (account_id);

    create table roster (
      email text primary key,
      ends_on date
    );

    create table friendships (
      account_id uuid not null references accounts on delete cascade,
      friend_id uuid not null references accounts on delete cascade,
      primary key (account_id, friend_id),
      check (account_id <> friend_id)
    );
    create index on friendships (friend_id);

    create table bravos (
      id uuid not null default gen_random_uuid(),
      from_id uuid not null references accounts on delete cascade,
      to_id uuid not null references accounts on delete cascade,
      day date not null,
      sent_at timestamptz not null,
      primary key (from_id, to_id, day)
    );
    create index on bravos (to_id);
  `);

export const down = (db) =>
  db.raw(`
    drop table bravos, friendships, roster, purchases, progress_records, rate_limits,
      sign_in_codes, sessions, accounts
  `);
