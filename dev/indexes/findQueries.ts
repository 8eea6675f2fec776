import ts from 'typescript';

/** The field or collection name of an expression that is not a string literal, such as `$backfillField`. */
export const VARIABLE_PREFIX = '$';

export interface QueryClause {
  kind: 'equality' | 'contains' | 'range' | 'ascending' | 'descending';
  field: string;
}

export interface QueryShape {
  collection: string;
  clauses: QueryClause[];
}

export interface SyncedCollection {
  name: string;
  backfillField: string | undefined;
}

const kindsByOperator: Record<string, QueryClause['kind']> = {
  '==': 'equality',
  in: 'equality',
  'array-contains': 'contains',
  'array-contains-any': 'contains',
  '<': 'range',
  '<=': 'range',
  '>': 'range',
  '>=': 'range',
  '!=': 'range',
  'not-in': 'range',
};

const METHODS_WITHOUT_INDEX = ['limit', 'select', 'startAfter', 'startAt', 'endBefore', 'endAt'];

function findNodes<Match extends ts.Node>(root: ts.Node, isMatch: (node: ts.Node) => node is Match): Match[] {
  const matches: Match[] = [];
  const visitNode = (node: ts.Node): void => {
    if (isMatch(node)) matches.push(node);
    node.forEachChild(visitNode);
  };
  root.forEachChild(visitNode);
  return matches;
}

function throwUnreadable(node: ts.Node): never {
  const file = node.getSourceFile();
  const line = file.getLineAndCharacterOfPosition(node.getStart()).line + 1;
  throw new Error(`${file.fileName}:${line}: cannot derive an index from ${node.getText()}`);
}

function getName(node: ts.Expression | undefined): string {
  return node && ts.isStringLiteralLike(node) ? node.text : `${VARIABLE_PREFIX}${node?.getText()}`;
}

function getCalleeName({ expression }: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

/** Every index ends with the document id, so ordering by it adds nothing. */
function parseClauses(call: ts.CallExpression): QueryClause[] {
  const name = getCalleeName(call);
  if (METHODS_WITHOUT_INDEX.includes(name)) return [];
  const [field, modifier] = [getName(call.arguments[0]), getName(call.arguments[1])];
  if (field.endsWith('documentId()')) return [];
  if (name === 'orderBy') return [{ field, kind: modifier === 'desc' ? 'descending' : 'ascending' }];
  const kind = name === 'where' ? kindsByOperator[modifier] : undefined;
  return kind ? [{ field, kind }] : throwUnreadable(call);
}

/** The initial value of a variable, and each value that is assigned to it before `identifier`. */
function findAssignedValues(identifier: ts.Identifier): ts.Expression[] {
  for (let scope = identifier.parent; scope; scope = scope.parent) {
    if (!ts.isBlock(scope) && !ts.isSourceFile(scope)) continue;
    const initializer = scope.statements
      .filter(ts.isVariableStatement)
      .flatMap(({ declarationList }) => declarationList.declarations)
      .find(({ name }) => name.getText() === identifier.text)?.initializer;
    if (initializer === undefined) continue;
    const assignments = findNodes(scope, ts.isBinaryExpression).filter(
      ({ left, operatorToken, end }) =>
        operatorToken.kind === ts.SyntaxKind.EqualsToken &&
        left.getText() === identifier.text &&
        end <= identifier.pos,
    );
    return [initializer, ...assignments.map(({ right }) => right)];
  }
  return throwUnreadable(identifier);
}

/** Follows a call to a function of the same file, whose arguments may name the collection. */
function resolveCall(call: ts.CallExpression): QueryShape[] {
  const file = call.getSourceFile();
  const isCallee = ({ name }: ts.NamedDeclaration): boolean => name?.getText() === getCalleeName(call);
  const callee =
    findNodes(file, ts.isFunctionDeclaration).find(isCallee) ??
    findNodes(file, ts.isArrowFunction).find(
      ({ parent }) => ts.isVariableDeclaration(parent) && isCallee(parent),
    );
  if (callee?.body === undefined) return throwUnreadable(call);
  const returnedValues = ts.isBlock(callee.body)
    ? findNodes(callee.body, ts.isReturnStatement).flatMap(({ expression }) => expression ?? [])
    : [callee.body];
  return returnedValues.flatMap(resolveShapes).map((shape) => {
    const index = callee.parameters.findIndex(
      ({ name }) => VARIABLE_PREFIX + name.getText() === shape.collection,
    );
    return index === -1 ? shape : { ...shape, collection: getName(call.arguments[index]) };
  });
}

function addClauses(base: ts.Expression, clauses: QueryClause[]): QueryShape[] {
  return resolveShapes(base).map((shape) => ({ ...shape, clauses: [...shape.clauses, ...clauses] }));
}

/** Every query that `node` can be, in the Admin SDK's chained form or the client SDK's `query(...)`. */
function resolveShapes(node: ts.Expression): QueryShape[] {
  if (ts.isIdentifier(node)) return findAssignedValues(node).flatMap(resolveShapes);
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(resolveShapes);
  if (!ts.isCallExpression(node)) return throwUnreadable(node);

  const name = getCalleeName(node);
  if (name === 'collection') return [{ collection: getName(node.arguments.at(-1)), clauses: [] }];
  if (ts.isPropertyAccessExpression(node.expression)) {
    return addClauses(node.expression.expression, parseClauses(node));
  }
  const [base, ...constraints] = node.arguments;
  if (name !== 'query' || base === undefined) return resolveCall(node);
  const parseConstraint = (constraint: ts.Expression): QueryClause[] =>
    ts.isCallExpression(constraint) ? parseClauses(constraint) : throwUnreadable(constraint);
  return addClauses(base, constraints.flatMap(parseConstraint));
}

export function parseSource(fileName: string, text: string): ts.SourceFile {
  return ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
}

/** Throws for a query that cannot be followed to its collection within the file, so that none is missed. */
export function findQueries(file: ts.SourceFile): QueryShape[] {
  const getQuery = (call: ts.CallExpression): ts.Expression =>
    ts.isIdentifier(call.expression) && ts.isCallExpression(call.parent) ? call.parent : call;
  return findNodes(file, ts.isCallExpression)
    .filter((call) => ['where', 'orderBy'].includes(getCalleeName(call)))
    .flatMap((call) => resolveShapes(getQuery(call)));
}

/** The definition that each `addCollection` call passes. It, or its name, may be a constant in any of `files`. */
export function findSyncedCollections(files: ts.SourceFile[]): SyncedCollection[] {
  const constants = files.flatMap(({ statements }) =>
    statements.filter(ts.isVariableStatement).flatMap(({ declarationList }) => declarationList.declarations),
  );
  const resolveConstant = (node: ts.Node): ts.Node =>
    constants.find(({ name }) => name.getText() === node.getText())?.initializer ?? node;

  function getText(definition: ts.Node, key: string): string | undefined {
    if (!ts.isObjectLiteralExpression(definition)) return throwUnreadable(definition);
    const property = definition.properties.find(({ name }) => name?.getText() === key);
    if (property === undefined) return undefined;
    const value = ts.isPropertyAssignment(property) ? resolveConstant(property.initializer) : property;
    return ts.isStringLiteral(value) ? value.text : throwUnreadable(value);
  }

  return files
    .flatMap((file) => findNodes(file, ts.isCallExpression))
    .filter((call) => getCalleeName(call) === 'addCollection')
    .flatMap((call) => call.arguments.map(resolveConstant))
    .map((definition) => ({
      name: getText(definition, 'name') ?? throwUnreadable(definition),
      backfillField: getText(definition, 'backfillField'),
    }));
}
