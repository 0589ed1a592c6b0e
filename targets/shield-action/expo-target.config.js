const createScreenTimeTarget = require('../screen-time-target')

module.exports = createScreenTimeTarget({ type: 'shield-action', name: 'DaykeelShieldAction' })
