/** Entry n takes the store from format n to n + 1. Released entries never change. */
export const MIGRATIONS = [
  `
  create table settings (key text primary key, value text not null) strict;

  create table agents (
    id text primary key,
    handle text not null unique collate nocase,
    definition text,
    retired integer not null default 0,
    kind text not null,
    folder text not null,
    home text not null,
    state text not null default 'stopped',
    run_id text,
    started_at text not null,
    activity text not null default '',
    denials integer not null default 0,
    last_seq integer not null default 0,
    rules_version integer not null default 0
  ) strict;

  create table memories (
    agent_id text primary key references agents on delete cascade,
    body text not null
  ) strict;

  create table rules (
    agent_id text not null references agents on delete cascade,
    id text not null,
    body text not null,
    primary key (agent_id, id)
  ) strict;

  create table instructions (
    position integer primary key,
    agent_id text not null references agents on delete cascade,
    id text not null,
    text text not null,
    ack_at text not null,
    read_at text,
    unread_cause text,
    unique (agent_id, id)
  ) strict;
  create index unread_instructions on instructions (agent_id, position)
    where read_at is null and unread_cause is null;

  create table pending_requests (
    id text primary key,
    agent_id text not null references agents on delete cascade
  ) strict;

  create table outbox (
    position integer primary key autoincrement,
    agent_id text not null,
    body text not null
  ) strict;
  create index outbox_by_agent on outbox (agent_id, position);
  `,
  `
  alter table agents add column result text;
  alter table agents add column attention text;
  alter table agents add column by_schedule integer not null default 0;
  alter table agents add column schedules_paused integer not null default 0;

  alter table instructions add column kind text;
  alter table instructions add column details text not null default '{}';

  create table irreversible_calls (
    position integer primary key,
    agent_id text not null references agents on delete cascade,
    run_id text not null,
    call_id text not null,
    target text not null
  ) strict;

  create table questions (
    id text primary key,
    agent_id text not null references agents on delete cascade,
    body text not null
  ) strict;

  create table schedules (
    id text primary key,
    agent_id text not null references agents on delete cascade,
    cron text not null,
    time_zone text not null,
    task text not null,
    next_at text,
    last text
  ) strict;
  `,
  `
  alter table agents add column task_id text;
  alter table agents add column task_facts text;
  alter table agents add column month text;
  alter table agents add column notes text not null default '';

  create table tasks (
    id text primary key,
    agent_id text not null references agents on delete cascade,
    body text not null
  ) strict;
  create index tasks_by_agent on tasks (agent_id);

  create table owners_words (
    agent_id text not null references agents on delete cascade,
    text text not null,
    primary key (agent_id, text)
  ) strict;

  create table missed_requests (
    id text primary key,
    agent_id text not null references agents on delete cascade,
    task_id text not null,
    aim text not null,
    content text not null
  ) strict;
  create index missed_by_agent on missed_requests (agent_id);
  `,
  `
  alter table schedules add column on_file text;
  alter table schedules add column after_id text;
  alter table schedules add column version integer not null default 0;
  alter table schedules add column problem text;
  alter table schedules add column watch text;

  create table hand_offs (
    position integer primary key,
    agent_id text not null references agents on delete cascade,
    body text not null
  ) strict;
  `,
  "alter table irreversible_calls add column task_id text;",
  `
  create table purchases (
    id text primary key,
    agent_id text not null references agents on delete cascade,
    month text not null,
    amount real,
    currency text
  ) strict;
  create index purchases_by_month on purchases (agent_id, month);

  create table shops (
    agent_id text not null references agents on delete cascade,
    site text not null,
    primary key (agent_id, site)
  ) strict;

  create table purchase_limits (
    agent_id text primary key references agents on delete cascade,
    amount real not null,
    currency text not null
  ) strict;
  `,
]
