/** Bounds the memory of each connection, since writes combine their clauses in many ways. */
const MAX_PREPARED_COUNT = 200;

const statementsBySql = new Map();

function compileStatement(sql) {
  const parameterNames = [];
  const text = sql.replace(/\$([a-z]\w*)/gi, (_match, name) => {
    if (!parameterNames.includes(name)) parameterNames.push(name);
    return `$${parameterNames.indexOf(name) + 1}`;
  });
  return { text, parameterNames };
}

/** PostgreSQL keeps only a statement that has a `name`. */
function getStatement(sql) {
  if (!statementsBySql.has(sql) && statementsBySql.size < MAX_PREPARED_COUNT)
    statementsBySql.set(sql, {
      ...compileStatement(sql),
      name: `statement_${statementsBySql.size}`,
    });
  return statementsBySql.get(sql) ?? compileStatement(sql);
}

/**
 * Runs `sql` as a prepared statement, which PostgreSQL parses and plans once per connection.
 * @param {import('knex').Knex} database A Knex instance or transaction.
 * @param {string} sql Constant text with `$name` placeholders. Column names are not converted.
 * @param {Record<string, unknown>} parameters
 * @returns {Promise<object[]>} The result rows.
 */
export async function runPrepared(database, sql, parameters) {
  if (database.isTransaction && database.isCompleted())
    throw new Error('The transaction has already been committed or rolled back');
  const { name, text, parameterNames } = getStatement(sql);
  const values = parameterNames.map((parameterName) => parameters[parameterName]);
  const connection = await database.client.acquireConnection();
  try {
    const { rows } = await connection.query({ name, text, values });
    return rows;
  } finally {
    await database.client.releaseConnection(connection);
  }
}
