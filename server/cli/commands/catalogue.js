export default (program) =>
  program
    .command('catalogue')
    .description('manage the catalogue')
    .command('import <file>')
    .description('add or update items by code from an .xlsx or .csv file, all or nothing')
    .option('--sheet <name>', 'read only this sheet of a workbook')
    .option('--check', 'show every item as it was understood, and save nothing')
    .action(async (file, options) => (await import('../importCatalogue.js')).importCatalogue(file, options));
