import agenda from './agenda.json'
import albums from './albums.json'
import auth from './auth.json'
import cardio from './cardio.json'
import chat from './chat.json'
import common from './common.json'
import dashboard from './dashboard.json'
import feed from './feed.json'
import focus from './focus.json'
import friends from './friends.json'
import goals from './goals.json'
import gym from './gym.json'
import habits from './habits.json'
import health from './health.json'
import importTexts from './import.json'
import journal from './journal.json'
import measurements from './measurements.json'
import notes from './notes.json'
import onboarding from './onboarding.json'
import review from './review.json'
import school from './school.json'
import search from './search.json'
import settings from './settings.json'
import shopping from './shopping.json'
import study from './study.json'
import tasks from './tasks.json'
import trips from './trips.json'

export const en = {
  agenda,
  albums,
  auth,
  cardio,
  chat,
  common,
  dashboard,
  feed,
  focus,
  friends,
  goals,
  gym,
  habits,
  health,
  import: importTexts,
  journal,
  measurements,
  notes,
  onboarding,
  review,
  school,
  search,
  settings,
  shopping,
  study,
  tasks,
  trips,
}
