from rudel.common.localization import LocalizedText
from rudel.notifications.services import PushTemplate

TASK_TITLE = LocalizedText(en="{dog}: {title}", de="{dog}: {title}")

TASK_DONE = PushTemplate(
    kind="task_done",
    title=TASK_TITLE,
    body=LocalizedText(en="Done by {member}.", de="Erledigt von {member}."),
)
DOSE_GIVEN = PushTemplate(
    kind="task_done",
    title=TASK_TITLE,
    body=LocalizedText(en="{member} gave {dose}.", de="{member} hat {dose} gegeben."),
)
DOSE_UNDONE = PushTemplate(
    kind="task_dose_undone",
    title=TASK_TITLE,
    body=LocalizedText(
        en="No longer marked as given. Please check whether it was.",
        de="Nicht mehr als gegeben eingetragen. Bitte prüfe, ob die Dosis noch fehlt.",
    ),
)
TASK_ALREADY_DONE = PushTemplate(
    kind="task_already_done",
    title=TASK_TITLE,
    body=LocalizedText(
        en="Already done by {member}, before you marked it.",
        de="Schon von {member} erledigt, bevor du es abgehakt hast.",
    ),
)
DOUBLE_DOSE = PushTemplate(
    kind="task_double_dose",
    title=LocalizedText(en="{dog}: possible double dose", de="{dog}: Dosis eventuell doppelt gegeben"),
    body=LocalizedText(
        en="{title} was marked as given {count} times: {members}. Please check what was given.",
        de="{title} wurde {count}-mal als gegeben eingetragen: {members}. Bitte prüfe, was gegeben wurde.",
    ),
)
SUPPLY_LOW = PushTemplate(
    kind="medication_supply_low",
    title=LocalizedText(en="{dog}: {title} is running low", de="{dog}: {title} geht zur Neige"),
    body=LocalizedText(
        en="Doses left: {count}. Time to get more.", de="Übrige Dosen: {count}. Zeit für Nachschub."
    ),
)
