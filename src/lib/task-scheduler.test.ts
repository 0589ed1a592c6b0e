import { createTaskScheduler } from './task-scheduler'

describe('createTaskScheduler', () => {
  it('runs a task once for a burst of requests', async () => {
    const scheduler = createTaskScheduler()
    const task = jest.fn(async () => {})

    scheduler.scheduleTask(task)
    scheduler.scheduleTask(task)
    await scheduler.waitUntilIdle()

    expect(task).toHaveBeenCalledTimes(1)
  })

  it('runs a task again when it is requested during its run', async () => {
    const scheduler = createTaskScheduler()
    const task = jest.fn(async () => {})
    task.mockImplementationOnce(async () => scheduler.scheduleTask(task))

    scheduler.scheduleTask(task)
    await scheduler.waitUntilIdle()

    expect(task).toHaveBeenCalledTimes(2)
  })

  it('emits the error of a failed task', async () => {
    const scheduler = createTaskScheduler()
    const handleError = jest.fn()
    scheduler.errors.subscribe(handleError)

    scheduler.scheduleTask(() => Promise.reject(new Error('disk I/O error')))
    await scheduler.waitUntilIdle()

    expect(handleError).toHaveBeenCalledWith(new Error('disk I/O error'))
  })
})
