"""The development settings on a clock that is CLOCK_OFFSET_SECONDS ahead, so that tests see a fixed date."""

import time

import time_machine

from config.settings.environment import env
from rudel_dev.settings import *  # noqa: F403

time_machine.travel(time.time() + env.float("CLOCK_OFFSET_SECONDS"), tick=True).start()
