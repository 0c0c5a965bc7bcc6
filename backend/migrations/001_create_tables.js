// The whole schema. Times are milliseconds, and text compares by code point on every database.

exports.up = async (db) => {
  const create = (name, define) =>
    db.schema.createTable(name, (table) => {
      if (db.client.dialect === 'mysql') {
        table.charset('utf8mb4');
        table.collate('utf8mb4_bin');
      }
      // Orders lists, and lets a backup read any table in steps.
      table.bigIncrements('seq');
      define(table);
    });
  const id = (table, name) => table.string(name, 64);
  const ownId = (table) => id(table, 'id').notNullable().unique();
  const optionalParent = (table, name, parent, onDelete) =>
    id(table, name).references('id').inTable(parent).onDelete(onDelete);
  const parent = (table, name, of) => optionalParent(table, name, of, 'CASCADE').notNullable();
  const link = (table, name, to) => optionalParent(table, name, to, 'SET NULL');
  const time = (table, name) => table.bigInteger(name).notNullable();
  const flag = (table, name) => table.boolean(name).notNullable().defaultTo(false);

  await create('users', (table) => {
    ownId(table);
    table.string('email', 600).notNullable().unique();
    table.string('passwordHash').notNullable();
    table.string('displayName').notNullable();
    // NFKC can turn one character into eighteen.
    table.string('foldedName', 600).notNullable().unique();
    id(table, 'avatarKey');
    table.text('bio').notNullable();
    flag(table, 'isModerator');
    time(table, 'createdAt');
  });
  await create('devices', (table) => {
    ownId(table);
    parent(table, 'userId', 'users').index();
    time(table, 'createdAt');
  });
  await create('sessions', (table) => {
    ownId(table);
    parent(table, 'deviceId', 'devices').index();
    time(table, 'expiresAt').index();
  });
  await create('failed_tries', (table) => {
    id(table, 'subject').notNullable().index();
    time(table, 'expiresAt');
  });

  await create('media', (table) => {
    ownId(table);
    id(table, 'file').notNullable();
    link(table, 'ownerId', 'users');
    id(table, 'sha256').notNullable();
    table.integer('size').notNullable();
    table.string('pictureType', 16);
    flag(table, 'superseded');
    // Null for as long as a record refers to it.
    table.bigInteger('sweepAt').index();
    table.index(['ownerId', 'superseded', 'size']);
  });
  await create('media_uploaders', (table) => {
    parent(table, 'mediaId', 'media');
    parent(table, 'userId', 'users').index();
    table.unique(['mediaId', 'userId']);
  });
  await create('media_uses', (table) => {
    optionalParent(table, 'mediaId', 'media', 'RESTRICT').notNullable();
    table.string('kind', 16).notNullable();
    id(table, 'recordId').notNullable();
    table.unique(['recordId', 'kind', 'mediaId']);
    table.index(['mediaId', 'kind']);
  });
  await create('discarded_files', (table) => {
    id(table, 'file').notNullable();
    time(table, 'sweepAt').index();
  });

  await create('follows', (table) => {
    parent(table, 'followerId', 'users');
    parent(table, 'followeeId', 'users').index();
    time(table, 'createdAt');
    table.unique(['followerId', 'followeeId']);
  });
  await create('friendships', (table) => {
    ownId(table);
    parent(table, 'requesterId', 'users');
    parent(table, 'addresseeId', 'users');
    table.string('state', 16).notNullable();
    time(table, 'createdAt');
    table.bigInteger('answeredAt');
    table.unique(['requesterId', 'addresseeId']);
    table.index(['addresseeId', 'state']);
  });

  await create('brushes', (table) => {
    id(table, 'id').notNullable();
    parent(table, 'ownerId', 'users');
    table.text('settings').notNullable();
    table.unique(['ownerId', 'id']);
  });
  await create('palette_colours', (table) => {
    parent(table, 'ownerId', 'users');
    table.string('colour', 7).notNullable();
    table.unique(['ownerId', 'colour']);
  });

  await create('drafts', (table) => {
    ownId(table);
    parent(table, 'ownerId', 'users').index();
    table.integer('revision').notNullable();
    id(table, 'saveId').notNullable();
    // JSON: size, paper, layers, title and thumbnail. Null once the draft is deleted.
    table.text('content');
    id(table, 'challengeId');
    time(table, 'updatedAt');
    link(table, 'lockUserId', 'users').index();
    table.bigInteger('lockExpiresAt');
  });
  // The owner is a member too.
  await create('draft_members', (table) => {
    parent(table, 'draftId', 'drafts');
    parent(table, 'userId', 'users').index();
    table.unique(['draftId', 'userId']);
  });
  await create('draft_saves', (table) => {
    parent(table, 'draftId', 'drafts');
    id(table, 'saveId').notNullable();
    table.integer('revision').notNullable();
    table.unique(['draftId', 'saveId']);
  });

  await create('challenges', (table) => {
    ownId(table);
    parent(table, 'creatorId', 'users').index();
    table.string('type', 16).notNullable();
    table.string('title').notNullable();
    table.text('prompt');
    id(table, 'baseDrawingId').index();
    id(table, 'imageKey');
    id(table, 'thumbKey');
    time(table, 'endsAt').index();
    flag(table, 'baseWithdrawn');
    time(table, 'createdAt');
  });
  await create('drawings', (table) => {
    ownId(table);
    parent(table, 'ownerId', 'users');
    id(table, 'draftId');
    table.string('title').notNullable();
    table.text('tags').notNullable();
    table.string('visibility', 16).notNullable();
    flag(table, 'hidden');
    // Visibility and `hidden` in one number, which the feed's index can seek.
    table.tinyint('audience').notNullable();
    id(table, 'imageKey').notNullable();
    id(table, 'thumbKey').notNullable();
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.integer('likeCount').notNullable().defaultTo(0);
    link(table, 'challengeId', 'challenges');
    time(table, 'createdAt');
    table.index(['ownerId', 'audience', 'seq']);
    table.index(['ownerId', 'seq']);
    table.index(['challengeId', 'seq']);
  });
  await create('frozen_layers', (table) => {
    parent(table, 'drawingId', 'drawings').unique();
    table.string('paper', 7);
    table.text('layers').notNullable();
  });
  // Holds public drawings only, so that a search never reads past one that it may not show.
  await create('search_tags', (table) => {
    table.string('tag', 32).notNullable();
    table
      .bigInteger('drawingSeq')
      .unsigned()
      .notNullable()
      .index()
      .references('seq')
      .inTable('drawings')
      .onDelete('CASCADE');
    table.unique(['tag', 'drawingSeq']);
  });
  await create('likes', (table) => {
    parent(table, 'drawingId', 'drawings').index();
    parent(table, 'userId', 'users');
    time(table, 'createdAt');
    table.unique(['userId', 'drawingId']);
  });

  await create('threads', (table) => {
    ownId(table);
    link(table, 'authorId', 'users').index();
    table.string('title').notNullable();
    flag(table, 'hidden');
    table.bigInteger('lastPostSeq').notNullable().index();
    time(table, 'lastActivityAt');
    time(table, 'createdAt');
  });
  await create('posts', (table) => {
    ownId(table);
    parent(table, 'threadId', 'threads');
    parent(table, 'authorId', 'users').index();
    table.text('body').notNullable();
    flag(table, 'hidden');
    time(table, 'createdAt');
    table.index(['threadId', 'hidden', 'seq']);
  });
  await create('reports', (table) => {
    ownId(table);
    parent(table, 'reporterId', 'users').index();
    table.string('targetType', 16).notNullable();
    // One of the three is set, so that a report goes when its target does.
    optionalParent(table, 'drawingId', 'drawings', 'CASCADE').index();
    optionalParent(table, 'threadId', 'threads', 'CASCADE').index();
    optionalParent(table, 'postId', 'posts', 'CASCADE').index();
    table.text('reason').notNullable();
    table.string('state', 16).notNullable().index();
    time(table, 'createdAt');
  });
};

exports.down = () => Promise.reject(new Error('The first migration cannot be undone'));
