export default (program) =>
  program
    .command('serve')
    .description('migrate the database, then serve the API and the web app')
    .action(async () => {
      const { serve } = await import('../serve.js');
      await serve();
    });
