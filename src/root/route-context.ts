/** The route files, named explicitly because the dev project's root does not contain `src/app`. */
export const routeContext = require.context("../app", true, /\.tsx$/);
