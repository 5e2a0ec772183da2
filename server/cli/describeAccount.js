/** Anyone can sign up with any address, so the operator should see whose account a command has touched. */
export const describeAccount = (user, outcome) =>
  [
    `${user.name} <${user.email}> ${outcome}.`,
    `  Company: ${user.company?.name ?? 'none yet'}`,
    `  Signed up: ${user.createdAt.toISOString()}`,
  ]
    // A name is the user's own text, which must not steer the operator's terminal.
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
