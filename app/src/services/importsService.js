export const importsService = {
  read: (path, file, choice) => ({ method: 'POST', path, file, body: choice, savesNothing: true }),
};
