const message = "Call the route through `api`, which takes the reply's type from the domain.";

/** Bans `http.get<Asset>(...)` in the office: axios would believe whatever type it is told. */
export const typedReplies = {
  files: ['app/src/office/**/*.{ts,tsx}'],
  ignores: ['app/src/office/store/{api,download-file}.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      { selector: "ImportDeclaration[source.value='axios']", message },
      {
        selector:
          'CallExpression[typeArguments][callee.property.name=/^(get|post|postForm|put|delete|request)$/]',
        message,
      },
    ],
  },
};
