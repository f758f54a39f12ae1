-- A member's database as format version 1 stores it. Every later release must open it, so never edit it.
pragma user_version = 1;

create table sync_cursor (id integer primary key check (id = 1), cursor text not null);
create table workspace_collections (name text primary key, rows_json text not null);
create table turns (id text primary key, state_json text not null);

create table outbox (
  position integer primary key autoincrement,
  id text not null unique,
  type text not null,
  args_json text not null,
  created_at text not null,
  description_json text not null,
  status text not null check (status in ('queued', 'acknowledged', 'rejected')),
  error_json text not null
);

create table photo_uploads (
  position integer primary key autoincrement,
  evidence_id text not null unique,
  file_name text not null,
  description_json text not null,
  status text not null check (status in ('blocked', 'queued', 'rejected', 'uploaded')),
  error_code text
);

insert into sync_cursor values (1, 'stored-cursor');

insert into workspace_collections values
  ('members', '[{
    "id": "tech", "workspaceId": "workspace", "userId": "user", "name": "Luis Ortega",
    "email": "luis@example.com", "role": "Tech", "propertyIds": ["cedar"], "vendorId": null,
    "active": true
  }]'),
  ('properties', '[{
    "id": "cedar", "workspaceId": "workspace", "name": "Cedar Court", "unitCount": 120,
    "timeZone": "America/Chicago", "address": "", "defaultTurnDays": 7,
    "skipsStallForFutureBookings": false, "createdAt": "2027-02-01T15:00:00.000Z", "deleted": false
  }]');

insert into turns values ('turn', '{
  "turn": {
    "id": "turn", "workspaceId": "workspace", "propertyId": "cedar", "unit": "204",
    "moveOutDate": "2027-02-28", "readyDate": "2027-03-07", "originalReadyDate": "2027-03-07",
    "moveInDate": null, "accessNote": "", "phase": "punch", "lastActivePhase": null,
    "closedAt": null, "readyAt": null, "outcome": null, "techId": "tech", "previousTechId": null,
    "earlierTechIds": [], "techAssignedAt": null, "createdBy": "manager",
    "updatedAt": "2027-02-28T15:00:00.000Z"
  },
  "punchItems": [{
    "id": "item", "turnId": "turn", "area": "Kitchen", "label": "Sink", "photoRequired": true,
    "order": 0, "done": false, "doneBy": null, "doneAt": null, "evidenceId": null,
    "sourceResultId": null, "reopenCount": 0, "deleted": false
  }],
  "evidence": [], "vendorAssignments": [], "extensionRequests": [], "inspections": [],
  "inspectionResults": [], "activityEntries": []
}');

insert into outbox values
  (4, 'c', 'completePunchItem',
    '{"turnId": "turn", "itemId": "item", "reopenCount": 0, "evidence": {"id": "photo", "type": "photo"}}',
    '2027-03-01T15:00:00.000Z',
    '{"turnId": "turn", "unit": "204", "propertyName": "Cedar Court", "subject": "Sink"}',
    'acknowledged', 'null'),
  (5, 'b', 'addComment', '{"turnId": "otherTurn", "text": "Refused"}', '2027-03-01T15:01:00.000Z',
    '{"turnId": "otherTurn", "unit": "12", "propertyName": "Maple Ridge", "subject": null}',
    'rejected', '{"code": "turn_not_found", "details": {}}'),
  (6, 'a', 'addComment', '{"turnId": "turn", "text": "Unsent"}', '2027-03-01T15:02:00.000Z',
    '{"turnId": "turn", "unit": "204", "propertyName": "Cedar Court", "subject": null}',
    'queued', 'null');

insert into photo_uploads values
  (1, 'photo', 'tech/photo.jpg',
    '{"turnId": "turn", "unit": "204", "propertyName": "Cedar Court", "subject": "Sink"}',
    'queued', 'unreachable');
