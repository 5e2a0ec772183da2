const { projects, testTimeout } = require('../jest.config');

module.exports = { ...projects[0], testTimeout, rootDir: '..', testMatch: ['<rootDir>/jest/recordDevice.js'] };
