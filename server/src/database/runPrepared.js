const statementsBySql = new Map();

function compileStatement(sql) {
  const parameterNames = [];
  const text = sql.replace(/\$([a-z]\w*)/gi, (_match, name) => {
    if (!parameterNames.includes(name)) parameterNames.push(name);
    return `$${parameterNames.indexOf(name) + 1}`;
  });
  return { name: `statement_${statementsBySql.size}`, text, parameterNames };
}

/**
 * Runs `sql` as a prepared statement, which PostgreSQL parses and plans once per connection.
 * @param {import('knex').Knex} database A Knex instance or transaction.
 * @param {string} sql Constant text with `$name` placeholders. Column names are not converted.
 * @param {Record<string, unknown>} parameters
 * @returns {Promise<object[]>} The result rows.
 */
export async function runPrepared(database, sql, parameters) {
  if (!statementsBySql.has(sql)) statementsBySql.set(sql, compileStatement(sql));
  const { name, text, parameterNames } = statementsBySql.get(sql);
  const values = parameterNames.map((parameterName) => parameters[parameterName]);
  const { rows } = await database.raw(text).options({ name, values });
  return rows;
}
