from pitchoun.settings import get_settings

APP_URL_SCHEME = "pitchoun"


def build_public_url(path: str) -> str:
    return get_settings().public_url + path


def build_invite_url(invite_token: str) -> str:
    return build_public_url(f"/invite/{invite_token}")


def build_referral_url(referral_code: str) -> str:
    return build_public_url(f"/referral/{referral_code}")
