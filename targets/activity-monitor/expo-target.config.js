const createScreenTimeTarget = require('../screen-time-target')

module.exports = createScreenTimeTarget({ type: 'device-activity-monitor', name: 'DaykeelActivityMonitor' })
