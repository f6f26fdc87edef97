import factory

from shelfhop.communities.models import BoardPost, Community, Membership
from shelfhop.communities.services.memberships import update_member_count
from shelfhop.core.text import build_search_text
from tests.accounts.factories import MONTEVIDEO_ID, UserFactory


class CommunityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Community
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Community {index}")
    type = Community.Type.CLUB
    city_id = MONTEVIDEO_ID
    join_policy = Community.JoinPolicy.OPEN
    admin = factory.SubFactory(UserFactory)
    search_text = factory.LazyAttribute(lambda community: build_search_text(community.name))

    @factory.post_generation
    def members(self, create, extracted_users, **kwargs):
        for user in [self.admin, *(extracted_users or [])]:
            MembershipFactory(community=self, user=user)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership
        skip_postgeneration_save = True

    community = factory.SubFactory(CommunityFactory)
    user = factory.SubFactory(UserFactory)
    state = Membership.State.ACTIVE

    @factory.post_generation
    def member_count(self, create, extracted, **kwargs):
        update_member_count(self.community)


class BoardPostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BoardPost

    community = factory.SubFactory(CommunityFactory)
    author = factory.SelfAttribute("community.admin")
    kind = BoardPost.Kind.SEEKING
    text = factory.Sequence(lambda index: f"Board post {index}")
